import "@fontsource-variable/inter/wght.css";
import "@fontsource/instrument-serif/400.css";
import "./styles/tokens.css";
import "./styles/layout.css";
import "./styles/controls.css";
import "./styles/content.css";
import "./styles/states.css";
import "./styles/dialog.css";
import { StrictMode } from "react";
import { createRoot } from "react-dom/client";
import { Router } from "wouter";
import { useHashLocation } from "wouter/use-hash-location";
import { App } from "./app";

const rootElement = document.getElementById("root");
if (!rootElement) throw new Error("index.html must have an element with the ID root");

// With the route in the fragment, the page's own URL stays /admin/, from which the API's is derived.
createRoot(rootElement).render(
  <StrictMode>
    <Router hook={useHashLocation}>
      <App />
    </Router>
  </StrictMode>,
);
