"""Failures of routing and of the region that it depends on."""

from http import HTTPStatus

from sawa.errors.base import NotFoundError, UnavailableError


class RoutingError(UnavailableError):
    """Routing gave no result. Raised as such when the router is absent, slow or overloaded."""

    code = "routing_unavailable"


class OutsideRegionError(RoutingError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "outside_region"


class NoRouteError(RoutingError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "no_route"


class RegionMissingError(NotFoundError):
    code = "region_missing"


class RegionError(Exception):
    """A region cannot be imported or served. The message is for the operator."""
