def test_health_answers_when_the_database_does(client):
    assert client.get("/health").json == {"status": "ok"}
