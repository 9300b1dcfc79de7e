"""A signed-in HTTP client."""

EMAIL = "ana@example.com"
PASSWORD = "correct horse"


class Device:
    def __init__(self, app, token):
        self.token = token
        self.client = app.test_client()
        self.client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"

    def is_signed_in(self):
        return {200: True, 401: False}[self.client.get("/sync").status_code]

    def post_batch(self, records, since=None):
        return self.client.post("/sync", json={"records": records, "since": since})

    def push_batch(self, records, since=None):
        """Like the app, pull and push again if the server requires it."""
        while (response := self.post_batch(records, since)).status_code == 409:
            since = self.pull_pages(since)[-1]["cursor"]
        assert response.status_code == 200, response.text
        return response.json

    def push_records(self, *records):
        return self.push_batch(records)["results"]

    def pull_page(self, since=None, limit=None):
        response = self.client.get("/sync", query_string={"since": since, "limit": limit})
        assert response.status_code == 200, response.text
        return response.json

    def pull_pages(self, since=None, limit=None):
        pages = [self.pull_page(since, limit)]
        while pages[-1]["hasMore"]:
            pages.append(self.pull_page(pages[-1]["cursor"], limit))
        return pages

    def pull_records(self, since=None):
        return [record for page in self.pull_pages(since) for record in page["records"]]


def register_device(app, email=EMAIL):
    response = app.test_client().post("/auth/register", json={"email": email, "password": PASSWORD})
    return Device(app, response.json["token"])


def post_login(client, email=EMAIL, password=PASSWORD, **options):
    return client.post("/auth/login", json={"email": email, "password": password}, **options)
