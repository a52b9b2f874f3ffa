import { color, size } from "../../constants/tokens";
import { Column } from "./Layout";
import { ListRow } from "./ListRow";

/** A stack of outlined links: `{ href, label, icon, detail?, badges? }`. */
export const Hub = ({ links }) => (
  <Column gap="sm">
    {links.filter(Boolean).map(({ href, label, icon: Icon, detail, badges }) => (
      <ListRow
        key={href}
        href={href}
        heading={label}
        detail={detail}
        badges={badges}
        leading={<Icon color={color.navy} size={size.icon} aria-hidden />}
      />
    ))}
  </Column>
);
