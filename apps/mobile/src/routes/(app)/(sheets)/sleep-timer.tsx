export { SleepTimerSheet as default } from "../../../features/audio/sleep-timer-sheet";
