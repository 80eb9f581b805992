export { QualityPanel as default } from "../../../../features/video-player/panels/quality-panel";
