import { classifyOutputRoute } from './classifyOutputRoute';

const EARPIECE = 1;
const SPEAKER = 2;
const WIRED_HEADSET = 3;
const BLUETOOTH_SCO = 7;
const BLUETOOTH_A2DP = 8;
const HDMI = 9;
const TELEPHONY = 18;

function classifyTypes(types, isSelectedRoute = true) {
  const devices = types.map((type) => ({ type, name: 'Buds', address: 'AB:CD' }));
  return classifyOutputRoute({ devices, isSelectedRoute });
}

describe('a selected route', () => {
  it.each([
    ['iOS wired headphones', 'Headphones'],
    ['an iOS Bluetooth LE hearing aid', 'BluetoothLE'],
    ['an Android wired headset', WIRED_HEADSET],
    ['Android wired headphones', 4],
    ['an Android USB headset', 22],
    ['an Android hearing aid', 23],
    ['an Android Bluetooth LE headset', 26],
  ])('is a headset for %s', (_name, type) => {
    expect(classifyTypes([type])).toEqual({ kind: 'headset' });
  });

  it.each([
    ['the iOS speaker', 'Speaker'],
    ['the iOS receiver', 'Receiver'],
    ['CarPlay', 'CarAudio'],
    ['AirPlay', 'AirPlay'],
    ['iOS HDMI', 'HDMIOutput'],
    ['the Android speaker', SPEAKER],
    ['Android HDMI', HDMI],
    ['an Android Bluetooth LE speaker', 27],
    ['an unknown type', 999],
  ])('is a loudspeaker for %s', (_name, type) => {
    expect(classifyTypes([type])).toEqual({ kind: 'loudspeaker' });
  });

  it.each(['BluetoothA2DPOutput', 'USBAudio', BLUETOOTH_A2DP])(
    'needs confirmation for type %s',
    (type) => {
      expect(classifyTypes([type])).toEqual({
        kind: 'bluetooth',
        device: { id: 'AB:CD/Buds', name: 'Buds' },
      });
    },
  );

  it('is a loudspeaker when it has no output', () => {
    expect(classifyTypes([])).toEqual({ kind: 'loudspeaker' });
  });

  it('is a loudspeaker when it plays through a headset and the speaker', () => {
    expect(classifyTypes([WIRED_HEADSET, SPEAKER])).toEqual({ kind: 'loudspeaker' });
  });
});

describe('the connected devices, before Android 13', () => {
  it.each([
    ['nothing', [], 'loudspeaker'],
    ['a wired headset', [WIRED_HEADSET], 'headset'],
    ['Bluetooth earbuds', [BLUETOOTH_SCO, BLUETOOTH_A2DP], 'bluetooth'],
    ['a Bluetooth device for calls only', [BLUETOOTH_SCO], 'loudspeaker'],
    ['a wired headset and a Bluetooth device', [WIRED_HEADSET, BLUETOOTH_A2DP], 'bluetooth'],
    ['a wired headset and HDMI', [WIRED_HEADSET, HDMI], 'loudspeaker'],
  ])('are classified with %s attached', (_name, types, expectedKind) => {
    expect(classifyTypes([EARPIECE, SPEAKER, TELEPHONY, ...types], false).kind).toBe(expectedKind);
  });
});
