import { type ReactNode, useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';

import { device } from '../previewState';
import { DeviceControls } from './DeviceControls';
import { NativeAppEntries } from './NativeAppEntries';

/** Always visible on a wide window. On a narrow one it opens from a handle, or when the app leaves. */
function ControlPanel(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  useEffect(
    () =>
      device.subscribe((state, previous) => {
        const hasLeftApp =
          state.openedTarget !== previous.openedTarget ||
          state.sharedItems !== previous.sharedItems;
        if (hasLeftApp) setIsOpen(true);
      }),
    [],
  );

  return (
    <>
      <button
        className="panel-handle"
        aria-label="Open preview panel"
        onClick={() => setIsOpen(true)}
      />
      <aside className={isOpen ? 'panel open' : 'panel'} aria-label="Preview panel">
        <header>
          <h1>Simulated phone</h1>
          <button onClick={() => setIsOpen(false)}>Hide panel</button>
        </header>
        <DeviceControls />
        <NativeAppEntries />
      </aside>
    </>
  );
}

export function renderControlPanel(): void {
  const container = document.body.appendChild(document.createElement('section'));
  createRoot(container).render(<ControlPanel />);
}
