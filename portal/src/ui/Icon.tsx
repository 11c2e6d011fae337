/** A decorative Material Design icon. `path` comes from `@mdi/js`. */
export function Icon({ path, size = 20 }: { path: string; size?: number }) {
  return (
    <svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }}>
      <path d={path} fill="currentColor" />
    </svg>
  );
}
