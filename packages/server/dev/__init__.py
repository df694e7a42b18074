"""Development tooling. The production entry points import none of it."""
