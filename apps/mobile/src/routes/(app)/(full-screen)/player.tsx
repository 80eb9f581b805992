export { AudioPlayerScreen as default } from "../../../features/audio/audio-player-screen";
