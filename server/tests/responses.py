def get_error(response):
    """Return (status code, error code). The error code of a success is None."""
    return response.status_code, response.json().get("code")
