"""Reads and validates a GTFS Schedule feed."""
