export { SpeedSheet as default } from "../../../features/audio/speed-sheet";
