.overlay {
  position: fixed;
  right: 16px;
  bottom: 16px;
  /* Above Mantine's modals, so that a ring is seen while a form is open. */
  z-index: 500;
  display: flex;
  flex-direction: column;
  align-items: flex-end;
  gap: 12px;
  pointer-events: none;
}

.card {
  width: 400px;
  max-width: calc(100vw - 32px);
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  border: 1px solid var(--color-inputBorder);
  border-radius: var(--mantine-radius-xl);
  outline: none;
  background: var(--color-surface);
  box-shadow: var(--mantine-shadow-xl);
  pointer-events: auto;
}

.card[data-expanded='true'] {
  width: min(960px, calc((100vh - 200px) * 4 / 3));
}

.avatar {
  display: grid;
  flex-shrink: 0;
  place-items: center;
  border-radius: 50%;
  background: var(--color-accent);
  color: var(--color-onAccent);
  font-weight: 800;
}

.stage {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 132px;
  overflow: hidden;
  border-radius: var(--mantine-radius-lg);
  background: linear-gradient(135deg, var(--color-heroStart), var(--color-heroEnd));
  color: var(--color-onHero);
}

.stage[data-mode='video'] {
  aspect-ratio: 4 / 3;
}

.peerVideo {
  position: absolute;
  inset: 0;
}

.ownVideo {
  position: absolute;
  right: 10px;
  bottom: 10px;
  width: max(116px, 20%);
  aspect-ratio: 4 / 3;
  overflow: hidden;
  border: 2px solid var(--color-onHero);
  border-radius: var(--mantine-radius-md);
}

/* The whole picture is shown: cropping a phone's upright video could hide what she is showing. */
.video {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.video[data-mirrored='true'] {
  object-fit: cover;
  transform: scaleX(-1);
}
