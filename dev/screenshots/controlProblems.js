/** Runs in the page. Describes each visible control that has no name or is smaller than 44 points. */
export function listControlProblems() {
  const selector =
    'button, [role="button"], [role="checkbox"], [role="radio"], [role="switch"], [role="tab"]';
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility())
    .flatMap(({ ariaLabel, innerText, offsetWidth, offsetHeight }) => {
      const name = ariaLabel ?? innerText;
      return [
        !/[\p{L}\d]/u.test(name) && 'a control has no name',
        Math.min(offsetWidth, offsetHeight) < 44 && `"${name}" measures ${offsetWidth} × ${offsetHeight}`,
      ];
    })
    .filter(Boolean);
}
