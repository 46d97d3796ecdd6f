/* The background is transparent, so that the app's light or dark theme shows through. */

body {
  background: transparent;
}

[hidden],
#notice p:empty,
#page-indicator:empty {
  display: none !important;
}

#viewport {
  position: absolute;
  inset: 0;
  overflow: auto;
  outline: 0;
}

/* Removes the selection and long-press menus, which offer to copy, share or save the content. */
#viewport * {
  pointer-events: none;
  user-select: none;
}

#viewport .linkAnnotation {
  display: none;
}

/* pdf.js handles the pinch gesture, so that it can redraw at the new scale. */
#viewport:has(.pdfViewer) {
  touch-action: pan-x pan-y;
}

#viewport .pdfViewer {
  padding-bottom: 68px;
}

#viewport .page {
  box-shadow: 0 0 0 1px #0f172a26;
}

#viewport > img {
  display: block;
  width: calc(100% * var(--zoom, 1));
  height: calc(100% * var(--zoom, 1));
  object-fit: contain;
}

/* Near the top, where the keyboard cannot cover the password field. */
.card {
  position: absolute;
  inset: 16px 16px auto;
  max-width: 440px;
  margin: 0 auto;
}

#password-form input {
  width: 100%;
  min-height: 44px;
  margin-top: 4px;
  padding: 8px 12px;
  border: 1px solid #94a3b8;
  border-radius: 12px;
  background: transparent;
  color: inherit;
  font-size: 16px;
}

#password-error {
  color: #f87171;
}

#toolbar {
  position: absolute;
  inset: auto 0 16px;
  display: flex;
  align-items: center;
  width: fit-content;
  margin: 0 auto;
  padding: 0 8px;
  border: 1px solid #475569;
  border-radius: 999px;
  background: #1e293b;
  color: #e2e8f0;
  touch-action: none;
  user-select: none;
}

#page-indicator {
  padding: 0 12px;
  font-size: 13px;
  font-variant-numeric: tabular-nums;
}

#toolbar button {
  min-width: 44px;
  min-height: 44px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 22px;
}

#toolbar #zoom-reset {
  font-size: 13px;
  font-weight: 600;
}

#toolbar button:active {
  opacity: 0.6;
}
