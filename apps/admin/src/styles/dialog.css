/* A sheet on a phone and a centred dialog otherwise. Its title and buttons stay while the rest scrolls. */
dialog {
  width: 100%;
  max-width: none;
  max-height: 92dvh;
  margin: auto 0 0;
  padding: 0 var(--gutter);
  border: 0;
  border-radius: 28px 28px 0 0;
  background: var(--surface);
  color: var(--text);
  overscroll-behavior: contain;
  scroll-padding-block: 96px;
  animation: rise 320ms ease-out;
}
dialog:focus-visible {
  outline: none;
}
dialog::backdrop {
  background: rgb(0 0 0 / 60%);
}
dialog > header,
dialog footer {
  position: sticky;
  z-index: 1;
  margin-inline: calc(-1 * var(--gutter));
  background: var(--surface);
}
dialog > header {
  top: 0;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 20px var(--gutter) 16px;
}
dialog h2 {
  -webkit-line-clamp: 2;
}
dialog footer {
  bottom: 0;
  box-shadow: 0 -8px 10px var(--surface);
  padding: 8px var(--gutter) 24px;
}
dialog > :last-child:not(:has(footer)) {
  margin-bottom: 28px;
}
dialog .card {
  background: color-mix(in srgb, var(--fill) 55%, transparent);
}
dialog .empty {
  padding-block: 24px;
}
/* These keep their height while their lists change. */
dialog .item-browser {
  min-height: 60dvh;
}
.directory-picker {
  height: min(520px, 72dvh);
}
.directory-picker > .card {
  flex: 1;
  overflow-y: auto;
}
.directory-picker > footer {
  padding-top: 0;
  box-shadow: none;
}
@keyframes rise {
  from {
    opacity: 0;
    transform: translateY(32px);
  }
}

@media (min-width: 760px) {
  dialog {
    max-width: 560px;
    max-height: 86dvh;
    margin: auto;
    border-radius: 28px;
  }
  dialog > header {
    padding-top: 24px;
  }
  dialog footer {
    padding-bottom: 28px;
  }
}
