from fastapi import APIRouter

router = APIRouter(tags=["notification_delivery"])
