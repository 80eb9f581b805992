export { QueueScreen as default } from "../../../features/audio/queue-screen";
