from fastapi import APIRouter

router = APIRouter(tags=["attachment_api"])
