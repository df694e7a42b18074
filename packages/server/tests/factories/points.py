"""Builds the points of request bodies."""


def build_point(point):
    return {"lat": point.lat, "lng": point.lng}
