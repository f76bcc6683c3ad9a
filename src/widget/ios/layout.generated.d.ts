/** The source text of layout.tsx with the core bundled in. Metro's config writes it. */
declare const layout: string;
export default layout;
