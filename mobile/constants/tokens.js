import { Platform } from "react-native";

export const color = {
  navy: "#255586",
  cream: "#FBF1E5",
  sky: "#74ACD3",
  ink: "#333333",
  muted: "#5F5B56",
  paper: "#FFFBF5",
  white: "#FFFFFF",
  rule: "#D9CDBD",
  scrim: "rgba(0, 0, 0, 0.5)",
  green: "#256B2A",
  red: "#B3261E",
  amber: "#855000",
  navyTint: "#DEE8F0",
  greenTint: "#E0EFD9",
  redTint: "#FBE0DA",
  amberTint: "#FCE5B8",
};

/** Each tone is a text colour and a ground that it passes WCAG AA on. */
export const tone = {
  info: { text: color.navy, ground: color.navyTint },
  good: { text: color.green, ground: color.greenTint },
  warn: { text: color.amber, ground: color.amberTint },
  bad: { text: color.red, ground: color.redTint },
  quiet: { text: color.muted, ground: color.cream },
};

// A browser shows text in the fallback while the font is still on its way.
const family = (name) => (Platform.OS === "web" ? `${name}, Arial, sans-serif` : name);

export const font = {
  display: family("SquadaOne"),
  body: family("Arimo"),
  bold: family("ArimoBold"),
};

export const textSize = {
  xs: 12,
  sm: 14,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  wordmark: 50,
  poster: 70,
};

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };

export const radius = { sm: 5, md: 10, button: 12, lg: 20, round: 999 };

export const size = {
  line: 1,
  outline: 2,
  icon: 24,
  target: 44,
  control: 48,
  header: 56,
  tabBar: 80,
  sidebar: 264,
};

/** `wide` is where the drawer becomes a sidebar. The others cap a page's content. */
export const width = { wide: 900, dialog: 440, reading: 760, full: 1280 };

export const outlined = { borderWidth: size.outline, borderColor: color.navy };

export const dimmed = { pressed: { opacity: 0.65 }, disabled: { opacity: 0.5 } };
