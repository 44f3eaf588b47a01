"""Serves the built office platform."""

import secrets

from fastapi import APIRouter
from fastapi.responses import FileResponse, HTMLResponse, RedirectResponse

from vendseal.dependencies import ServicesDep
from vendseal.errors import NotFoundError, UnavailableError

router = APIRouter(include_in_schema=False)

# web/vite.config.ts writes this into index.html.
NONCE_PLACEHOLDER = "__CSP_NONCE__"


def build_security_headers(nonce: str) -> dict[str, str]:
    directives = [
        "default-src 'none'",
        "script-src 'self'",
        f"style-src 'self' 'nonce-{nonce}'",
        "img-src 'self' blob:",
        "font-src 'self'",
        "connect-src 'self'",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
    ]
    return {
        "Content-Security-Policy": "; ".join(directives),
        "Cache-Control": "no-store",
        "Referrer-Policy": "same-origin",
        "X-Content-Type-Options": "nosniff",
    }


@router.get("/")
async def redirect_to_office() -> RedirectResponse:
    return RedirectResponse("/office/")


@router.get("/office/assets/{file_name}")
def get_office_asset(file_name: str, services: ServicesDep) -> FileResponse:
    directory = services.settings.office_directory / "assets"
    path = directory / file_name
    if path not in directory.glob("*"):
        raise NotFoundError("The asset does not exist.")
    # The file name holds a hash of the content.
    return FileResponse(path, headers={"Cache-Control": "public, max-age=31536000, immutable"})


@router.get("/office/{page_path:path}")
def get_office_page(page_path: str, services: ServicesDep) -> HTMLResponse:
    """Every `page_path` gets the same document; the browser's router shows the page."""
    try:
        document = (services.settings.office_directory / "index.html").read_text("utf-8")
    except FileNotFoundError as error:
        raise UnavailableError("The office is not built. Run: npm run build:web") from error
    nonce = secrets.token_urlsafe()
    return HTMLResponse(
        document.replace(NONCE_PLACEHOLDER, nonce), headers=build_security_headers(nonce)
    )
