const SWITCH = "div:has(> input[role='switch'])";

/** react-native-web draws a switch that neither device has; this gives it the shape of iOS's. */
export function applySwitchStyle(): void {
  const style = document.createElement('style');
  style.textContent = `
    ${SWITCH} { width: 51px !important; height: 31px !important; }
    ${SWITCH} > div:nth-child(1) { height: 100% !important; border-radius: 16px !important; }
    ${SWITCH} > div:nth-child(2) {
      top: 2px; left: 2px !important; width: 27px !important; height: 27px !important;
      margin: 0 !important; background-color: white !important;
    }
    ${SWITCH}:has(:checked) > div:nth-child(2) { left: 22px !important; }
  `;
  document.head.append(style);
}
