// Runs in the page before the app. React tells its developer tools of each commit, and this stands in
// for them to note the quote rows in which any component ran again.
const PERFORMED_WORK = 1;

function elementOf(fiber) {
  return !fiber || typeof fiber.type === 'string' ? fiber?.stateNode : elementOf(fiber.child);
}

function visit(fiber) {
  if (fiber.flags & PERFORMED_WORK) {
    const row = elementOf(fiber)?.closest('[data-testid^="quote:"]');
    if (row) window.renderedRows.push(row.dataset.testid);
  }
  if (fiber.child === fiber.alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) visit(child);
}

window.renderedRows = [];
window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_renderer, root) => visit(root.current),
};
