import * as Location from 'expo-location';

// High accuracy means GPS, as a field has no network. `maximumAge` stops a browser from reusing an old fix.
const FIX_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false, maximumAge: 0 };

export const location = {
  async permit({ mayAsk }) {
    const { status } = await (mayAsk
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    return status === 'granted';
  },
  fix: async () => (await Location.getCurrentPositionAsync(FIX_OPTIONS)).coords,
};
