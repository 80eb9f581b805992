/** ISO 639-1 codes with their English names, by name. Hermes has no `Intl.DisplayNames`. */
export const LANGUAGE_OPTIONS = Object.entries({
  ar: "Arabic", bn: "Bengali", bg: "Bulgarian", ca: "Catalan", zh: "Chinese", hr: "Croatian", cs: "Czech", da: "Danish", nl: "Dutch", en: "English", fi: "Finnish", fr: "French", de: "German", el: "Greek", he: "Hebrew", hi: "Hindi", hu: "Hungarian", id: "Indonesian", it: "Italian", ja: "Japanese", ko: "Korean", no: "Norwegian", fa: "Persian", pl: "Polish", pt: "Portuguese", ro: "Romanian", ru: "Russian", sr: "Serbian", sk: "Slovak", es: "Spanish", sv: "Swedish", ta: "Tamil", th: "Thai", tr: "Turkish", uk: "Ukrainian", vi: "Vietnamese",
}).map(([value, label]) => ({ value, label }));
