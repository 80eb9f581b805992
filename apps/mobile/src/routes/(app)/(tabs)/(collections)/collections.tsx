export { CollectionsScreen as default } from "../../../../features/collections/collections-screen";
