from hashlib import sha256


def hash_code(code: str) -> str:
    """Return the hexadecimal SHA-256 of a random code. It does not suit passwords."""
    return sha256(code.encode()).hexdigest()
