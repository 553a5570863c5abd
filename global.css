@import 'tailwindcss' source('./src');
@import 'uniwind';
@config './src/theme/tailwind.ts';

/* A browser would set letters that DM Sans lacks in a serif face. Phones choose their own, and take one name only. */
@utility font-body {
  @variant web {
    font-family: DMSans_400Regular, sans-serif !important;
  }
}
@utility font-emphasis {
  @variant web {
    font-family: DMSans_500Medium, sans-serif !important;
  }
}
@utility font-strong {
  @variant web {
    font-family: DMSans_700Bold, sans-serif !important;
  }
}
