@import '@fontsource-variable/inter/opsz.css';

:root {
  color-scheme: light dark;
  --inset-top: 47px;
  --inset-bottom: 34px;
  --status-bar-padding: 4px 30px 0 48px;
  --status-bar-font-size: 16px;
}

/* A small phone with a home button. */
@media (max-height: 600px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
    --status-bar-padding: 0 8px;
    --status-bar-font-size: 12px;
  }
}

@media (min-width: 768px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 20px;
    --status-bar-padding: 2px 22px 0;
    --status-bar-font-size: 13px;
  }
}

/* A page cannot set env(safe-area-inset-*), so an element that is padded by it gets these values. */
[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

* {
  /* Inter replaces the phone's system font. */
  font-family: 'Inter Variable', sans-serif !important;
  -webkit-font-smoothing: antialiased;
  /* Approximates the line break strategies that react-native-web ignores. */
  text-wrap-style: pretty;
  scrollbar-width: none;
}

/* Each outermost <Text> and text field. The labels of a phone's tab bar keep their size. */
#root [dir='auto']:not([role='tab'] *, [dir='auto'] *) {
  zoom: var(--font-scale);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

.status-bar,
.home-bar {
  position: fixed;
  z-index: 100000;
  color: light-dark(#10141c, #f3f5f8);
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  box-sizing: border-box;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: var(--status-bar-padding);
  font-size: var(--status-bar-font-size);
  font-weight: 600;
}

.status-bar svg {
  height: 0.8em;
}

.home-bar {
  bottom: 8px;
  left: 50%;
  width: clamp(134px, 27vw, 320px);
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: currentColor;
  translate: -50%;
}

/* react-native-web draws an early Material switch. These rules give its track and thumb a phone's shape. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  & > div:nth-child(1) {
    height: 100% !important;
    border-radius: 16px !important;
  }

  & > div:nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin: 2px !important;
  }

  &:has(> input:checked) > div:nth-child(2) {
    margin-inline-start: -29px !important;
  }
}

/* A phone shows a caret and its keyboard, and no focus ring. */
input:not([role='switch']):focus {
  outline: none;
}
