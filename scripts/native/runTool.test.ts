import { describe, expect, it } from 'vitest';

import { runTool } from './runTool';

describe('runTool', () => {
  it('names a tool that is not on PATH', () => {
    expect(() => runTool('yardsong-missing-tool', [])).toThrow(
      'Cannot run yardsong-missing-tool: install it and add it to PATH',
    );
  });

  it('throws when the exit status is not 0', () => {
    expect(() => runTool('node', ['-e', 'process.exit(3)'])).toThrow('exit status 3');
  });
});
