import * as Haptics from "expo-haptics";
import { Toast } from "toastify-react-native";

// A device with no motor refuses, which is no fault.
const felt = (vibration) => vibration.catch(() => false);

export const feelTap = () => felt(Haptics.selectionAsync());
export const feelSuccess = () =>
  felt(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
export const feelWarning = () =>
  felt(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning));

export const tell = (message, onPress) =>
  Toast.show({ type: "info", text1: message, props: { onPress }, visibilityTime: 5000 });
export const tellDone = (message) => Toast.show({ type: "success", text1: message });
export const tellFailure = (error) =>
  Toast.show({ type: "error", text1: error.message, visibilityTime: 6000 });
