import pytest


@pytest.fixture
def directory(tmp_path):
    """The directory of a route with the slug "test-trek"."""
    return tmp_path / "test-trek"
