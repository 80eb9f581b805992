export { ChaptersSheet as default } from "../../../features/audio/chapters-sheet";
