import { useLocalSearchParams } from "expo-router";
import { CatalogueScreen } from "../../../../components/admin/catalogues/CatalogueScreen";
import { CATALOGUES } from "../../../../components/admin/catalogues/kinds";
import NotFound from "../../../+not-found";

export default function Catalogue() {
  const { catalogue } = useLocalSearchParams();
  if (!Object.keys(CATALOGUES).includes(catalogue)) return <NotFound />;
  return <CatalogueScreen key={catalogue} catalogue={catalogue} />;
}
