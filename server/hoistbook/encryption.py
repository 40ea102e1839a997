"""Encrypts third-party credentials that the server stores and must read back."""

from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet, InvalidToken
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from pydantic import SecretStr


class DecryptionError(Exception):
    """The ciphertext was altered, or was encrypted with another key."""


def create_cipher(key: SecretStr) -> Fernet:
    derivation = HKDF(SHA256(), length=32, salt=None, info=b"hoistbook-secrets")
    return Fernet(urlsafe_b64encode(derivation.derive(key.get_secret_value().encode())))


def encrypt_secret(plaintext: str, key: SecretStr) -> bytes:
    return create_cipher(key).encrypt(plaintext.encode())


def decrypt_secret(ciphertext: bytes, key: SecretStr) -> str:
    try:
        return create_cipher(key).decrypt(ciphertext).decode()
    except InvalidToken as error:
        raise DecryptionError("ciphertext does not match ENCRYPTION_KEY") from error
