//! `/dev/scenarios`: chooses what the fakes answer while the server runs.

use axum::extract::State;
use axum::http::StatusCode;
use axum::routing::get;
use axum::{Json, Router};
use serde::Deserialize;
use serde_json::{Value, json};
use sqlx::PgPool;
use strum::VariantArray;
use sward_fakes::{FakeModel, FakeWeather, ModelScenario, WeatherScenario};

#[derive(Clone)]
pub struct Fakes {
    pub model: FakeModel,
    pub weather: FakeWeather,
    pub is_model_fake: bool,
    pub is_weather_fake: bool,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct ScenarioUpdate {
    model: Option<ModelScenario>,
    weather: Option<WeatherScenario>,
}

pub fn create_router(fakes: Fakes, pool: PgPool) -> Router {
    Router::new()
        .route("/dev/scenarios", get(get_scenarios).put(set_scenarios))
        .with_state((fakes, pool))
}

pub async fn clear_weather_cache(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query("DELETE FROM weather_cache").execute(pool).await?;
    Ok(())
}

async fn get_scenarios(State((fakes, _)): State<(Fakes, PgPool)>) -> Json<Value> {
    Json(describe_scenarios(&fakes))
}

async fn set_scenarios(
    State((fakes, pool)): State<(Fakes, PgPool)>,
    Json(update): Json<ScenarioUpdate>,
) -> Result<Json<Value>, (StatusCode, String)> {
    if let Some(scenario) = update.model {
        fakes.model.set_scenario(scenario);
    }
    if let Some(scenario) = update.weather {
        fakes.weather.set_scenario(scenario);
        let clearing = clear_weather_cache(&pool).await;
        clearing.map_err(|error| (StatusCode::SERVICE_UNAVAILABLE, error.to_string()))?;
    }
    Ok(Json(describe_scenarios(&fakes)))
}

fn describe_scenarios(fakes: &Fakes) -> Value {
    json!({
        "model": fakes.model.get_scenario(),
        "weather": fakes.weather.get_scenario(),
        "isModelFake": fakes.is_model_fake,
        "isWeatherFake": fakes.is_weather_fake,
        "modelScenarios": ModelScenario::VARIANTS,
        "weatherScenarios": WeatherScenario::VARIANTS,
    })
}
