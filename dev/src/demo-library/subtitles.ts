const CUE_INTERVAL_MS = 5000;
const CUE_DURATION_MS = 4500;

const LINES_BY_LANGUAGE = {
  eng: [
    "We should have turned back at the bridge.",
    "You said that yesterday.",
    "And yesterday I was right.",
    "<i>Listen. There it is again.</i>",
    "If we leave now,\nwe can be there before dark.",
  ],
  fra: [
    "On aurait dû faire demi-tour au pont.",
    "Tu l’as déjà dit hier.",
    "Et hier, j’avais raison.",
    "<i>Écoute. Ça recommence.</i>",
    "Si on part maintenant,\non y sera avant la nuit.",
  ],
  spa: [
    "Debimos dar la vuelta en el puente.",
    "Eso ya lo dijiste ayer.",
    "Y ayer tenía razón.",
    "<i>Escucha. Ahí está otra vez.</i>",
    "Si salimos ahora,\nllegaremos antes del anochecer.",
  ],
};

export type SubtitleLanguage = keyof typeof LINES_BY_LANGUAGE;

function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(11, 23).replace(".", ",");
}

/** A SubRip file with one cue every five seconds, from 0:00 to the end. */
export function formatSubtitles(language: SubtitleLanguage, durationMinutes: number): string {
  const lines = LINES_BY_LANGUAGE[language];
  return Array.from({ length: (durationMinutes * 60_000) / CUE_INTERVAL_MS }, (_value, index) => {
    const startMs = index * CUE_INTERVAL_MS;
    const timing = `${formatTimestamp(startMs)} --> ${formatTimestamp(startMs + CUE_DURATION_MS)}`;
    return `${index + 1}\n${timing}\n${lines[index % lines.length]}\n`;
  }).join("\n");
}
