EMAIL = "builder@example.com"


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def receive_code(client, inbox, email=EMAIL):
    request_code(client, email).raise_for_status()
    return inbox.get_latest_code(email)


def sign_in(client, inbox, email=EMAIL):
    return verify_code(client, receive_code(client, inbox, email), email)


def build_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06d}"
