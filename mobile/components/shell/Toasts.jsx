import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ToastManager from "toastify-react-native";
import { space, width } from "../../constants/tokens";
import { Notice, Tap } from "../kit";

const drawnAs = (tone) =>
  function ToastCard({ text1, props, hide }) {
    function press() {
      hide();
      props?.onPress?.();
    }
    return (
      <Tap aria-label={text1} onPress={press} style={styles.card}>
        <Notice tone={tone} message={text1} />
      </Tap>
    );
  };

const CARDS = { success: drawnAs("good"), error: drawnAs("bad"), info: drawnAs("info") };

/** Never a Modal, which on Android would look like leaving an exam. */
export function Toasts() {
  const { top } = useSafeAreaInsets();
  return (
    <ToastManager
      config={CARDS}
      useModal={false}
      showProgressBar={false}
      topOffset={top + space.sm}
    />
  );
}

const styles = StyleSheet.create({
  // It lies over the page's title, and leaves the header's buttons free.
  card: { width: "70%", maxWidth: width.dialog, alignSelf: "center" },
});
