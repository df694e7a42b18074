"""Groups the IP addresses that one client controls."""

from ipaddress import IPv6Address, IPv6Network

# A subscriber is assigned a whole subnet, and can use a new address of it for each request.
IPV6_SUBNET_PREFIX_LENGTH = 64


def normalize_client_address(host: str) -> str:
    """Return the subnet of an IPv6 `host`, and any other `host` unchanged."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    subnet = IPv6Network((int(address), IPV6_SUBNET_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or subnet)
