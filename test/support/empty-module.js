// Replaces the import of global.css, which only Metro can load. native-styles.ts registers the compiled CSS instead.
