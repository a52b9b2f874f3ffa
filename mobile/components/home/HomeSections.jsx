import { useProfile } from "../../stores/session";

// Each file in sections/ exports a component, with the `roles` that see it and its `order`.
const files = require.context("./sections", false, /\.jsx$/);
const SECTIONS = files
  .keys()
  .map((name) => ({ name, ...files(name) }))
  .sort((a, b) => a.order - b.order);

export function HomeSections() {
  const { role } = useProfile();
  return SECTIONS.filter(({ roles }) => roles.includes(role)).map(({ name, default: Section }) => (
    <Section key={name} />
  ));
}
