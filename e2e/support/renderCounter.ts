/** Runs in the page before React loads, and counts renders through React's DevTools hook. */
function installHook() {
  const PERFORMED_WORK_FLAG = 1;
  const counts = { commitCount: 0, componentCount: 0, inputTime: 0, commitTime: 0 };

  function countRenderedComponents(fiber) {
    if (fiber.flags & PERFORMED_WORK_FLAG) counts.componentCount++;
    // React shares the children of a subtree that it skipped.
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) countRenderedComponents(child);
  }

  for (const type of ['input', 'pointerup']) {
    window.addEventListener(type, () => (counts.inputTime = performance.now()), { capture: true });
  }
  window.renderCounts = counts;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    renderers: new Map(),
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_rendererId, root) {
      counts.commitCount++;
      counts.commitTime = performance.now();
      countRenderedComponents(root.current);
    },
    onCommitFiberUnmount() {},
  };
}

/** Call before the app opens. Returns the function that counts the renders that an action causes. */
export async function installRenderCounter(page) {
  await page.addInitScript(installHook);
  const readCounts = () => page.evaluate(() => ({ ...window.renderCounts }));
  return async function countRenders(action) {
    const before = await readCounts();
    await action();
    const after = await readCounts();
    return {
      commitCount: after.commitCount - before.commitCount,
      componentCount: after.componentCount - before.componentCount,
      // From the last keystroke or lift, or else from navigation, to the last commit.
      durationMs: after.commitTime - after.inputTime,
    };
  };
}
