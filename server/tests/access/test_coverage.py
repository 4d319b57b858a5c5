from fastapi.routing import iter_route_contexts
from starlette.routing import Mount, compile_path

from tests.access.api_rules import API_RULES, PUBLIC_RULES
from tests.access.workspace_rules import PUBLIC_WORKSPACE_RULES, WORKSPACE_RULES

RULES = [*API_RULES, *(rule for rule, _ in PUBLIC_RULES), *WORKSPACE_RULES, *PUBLIC_WORKSPACE_RULES]


def list_routes(routes, prefix=""):
    """Yield (method, path template) in the order in which the router tries them."""
    for route in iter_route_contexts(routes):
        if isinstance(route.original_route, Mount):
            yield from list_routes(route.routes, prefix + route.path)
        else:
            yield from ((method, prefix + route.path) for method in route.methods or ["WEBSOCKET"])


def find_route(routes, rule):
    rule_path = rule.url.partition("?")[0]
    return next(
        (method, path)
        for method, path in routes
        if method == rule.method and compile_path(path)[0].match(rule_path)
    )


def test_every_route_has_a_rule(shared_app):
    routes = list(list_routes(shared_app.routes))

    uncovered_routes = set(routes) - {find_route(routes, rule) for rule in RULES}

    # test_socket_matrix.py covers the socket.
    assert uncovered_routes == {("WEBSOCKET", "/ws")}
