export const FONT_ASSETS: Record<string, number> = {
  'Asap-Regular': require('./Asap-Regular.ttf'),
  'Asap-Italic': require('./Asap-Italic.ttf'),
  'Asap-SemiBold': require('./Asap-SemiBold.ttf'),
  'Asap-Bold': require('./Asap-Bold.ttf'),
};
