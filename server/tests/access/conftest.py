from tests.access.fixtures import dataset, dataset_client, dataset_connection, dataset_settings

__all__ = ["dataset", "dataset_client", "dataset_connection", "dataset_settings"]
