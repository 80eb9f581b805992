export { TracksPanel as default } from "../../../../features/video-player/panels/tracks-panel";
