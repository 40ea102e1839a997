"""Request builders, a module per feature. Keyword arguments override the defaults."""
