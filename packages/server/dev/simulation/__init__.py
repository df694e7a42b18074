"""Simulated participants, who drive to an outing through the public API."""
