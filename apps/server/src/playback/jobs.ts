import { indexKeyframesJob } from "./keyframes/keyframe-index";
import { createSeekPreviewsJob } from "./seek-previews/seek-previews";
import { deleteOldSessionsJob } from "./sessions";

export const PLAYBACK_JOBS = [indexKeyframesJob, createSeekPreviewsJob, deleteOldSessionsJob];
