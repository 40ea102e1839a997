"""Generates a certificate chain with the structure of the App Store's."""

from base64 import b64encode
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from tests.support.clock import START_TIME

VALIDITY_PERIOD = timedelta(days=365)


def export_private_key(private_key) -> str:
    return private_key.private_bytes(
        serialization.Encoding.PEM,
        serialization.PrivateFormat.PKCS8,
        serialization.NoEncryption(),
    ).decode()


class CertifiedKey:
    """A private key and its certificate, which is self-signed without `issuer`."""

    def __init__(self, common_name, *, curve, is_ca, issuer=None, extension_oid=None):
        self.private_key = ec.generate_private_key(curve)
        self.name = x509.Name.from_rfc4514_string(f"CN={common_name}")
        issuer = issuer or self
        builder = x509.CertificateBuilder(
            issuer_name=issuer.name,
            subject_name=self.name,
            public_key=self.private_key.public_key(),
            serial_number=x509.random_serial_number(),
            not_valid_before=START_TIME - VALIDITY_PERIOD,
            not_valid_after=START_TIME + VALIDITY_PERIOD,
        ).add_extension(x509.BasicConstraints(is_ca, None), critical=True)
        if extension_oid:
            oid = x509.ObjectIdentifier(extension_oid)
            extension = x509.UnrecognizedExtension(oid, b"\x05\x00")
            builder = builder.add_extension(extension, critical=False)
        self.certificate = builder.sign(issuer.private_key, hashes.SHA384())


class CertificateChain:
    def __init__(
        self,
        *,
        leaf_oid="1.2.840.113635.100.6.11.1",
        intermediate_oid="1.2.840.113635.100.6.2.1",
        is_intermediate_ca=True,
    ):
        self.root = CertifiedKey("Root", curve=ec.SECP384R1(), is_ca=True)
        self.intermediate = CertifiedKey(
            "Intermediate",
            curve=ec.SECP384R1(),
            is_ca=is_intermediate_ca,
            issuer=self.root,
            extension_oid=intermediate_oid,
        )
        self.leaf = CertifiedKey(
            "Leaf",
            curve=ec.SECP256R1(),
            is_ca=False,
            issuer=self.intermediate,
            extension_oid=leaf_oid,
        )
        self.root_fingerprint = self.root.certificate.fingerprint(hashes.SHA256()).hex()

    def sign_payload(self, payload: dict) -> str:
        x5c = [
            b64encode(key.certificate.public_bytes(serialization.Encoding.DER)).decode()
            for key in (self.leaf, self.intermediate, self.root)
        ]
        signing_key = jwt.Key.load(self.leaf.private_key, "ES256")
        return jwt.encode(payload, signing_key, "ES256", headers={"x5c": x5c})
