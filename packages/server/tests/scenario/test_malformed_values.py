"""Sends each valid request of the scenario with one value replaced by one that cannot be stored."""

import json
import math

MALFORMED_TEXTS = ["a\x00b", "a\ud800b", "a" * 1_000_000]
MALFORMED_NUMBERS = [math.nan, math.inf]


def generate_mutations(value, path="body"):
    """Yield (path, copy of `value`), once for each malformed value at each path."""
    match value:
        case str():
            yield from ((path, text) for text in MALFORMED_TEXTS)
        case int() | float():
            yield from ((path, number) for number in MALFORMED_NUMBERS)
        case [first_item, *other_items]:
            for item_path, item in generate_mutations(first_item, f"{path}[0]"):
                yield item_path, [item, *other_items]
        case dict():
            for key in value:
                for item_path, item in generate_mutations(value[key], f"{path}.{key}"):
                    yield item_path, value | {key: item}


def test_malformed_value_in_any_field_is_refused_as_bad_input(client, inspect_requests):
    unexpected_results = set()

    def send_mutations(request):
        headers = request.headers | {"Content-Type": "application/json"}
        for path, body in generate_mutations(request.body):
            response = client.request(
                request.method, request.path, headers=headers, content=json.dumps(body)
            )
            if response.status_code not in (400, 422):
                unexpected_results.add((request.operation_id, path, response.status_code))

    inspect_requests(send_mutations)

    assert unexpected_results == set()
