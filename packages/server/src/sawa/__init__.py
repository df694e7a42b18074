"""The Sawa server."""
