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
import { Route, Router, Switch } from "wouter";
import { useHashLocation } from "wouter/use-hash-location";
import { redeemManagementLink } from "./api/management-link";
import { App } from "./app";
import { JoinPage } from "./pages/access/join-page";

const rootElement = document.getElementById("root");
if (!rootElement) throw new Error("index.html must have an element with the ID root");

await redeemManagementLink();

// With the route in the fragment, the page's own URL stays /admin/, from which the API's is derived.
createRoot(rootElement).render(
  <StrictMode>
    <Router hook={useHashLocation}>
      <Switch>
        <Route path="/join" component={JoinPage} />
        <Route component={App} />
      </Switch>
    </Router>
  </StrictMode>,
);
