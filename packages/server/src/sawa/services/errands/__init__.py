"""Errands: a member asks a circle once, and one member takes each."""
