// Runs the C host for the benchmark, the soak run and the tests. Reads commands as text from standard input and writes
// their results as binary to standard output. host-commands.ts documents the commands.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <time.h>

#include "include/synth_host.h"

#define MAX_FRAME_COUNT (15 * SYNTH_HOST_SAMPLE_RATE)
#define MAX_VALUE_COUNT 1024

static SynthHost *host;
static SynthAnalyzer *analyzer;
static float samples[2 * MAX_FRAME_COUNT];
static double values[MAX_VALUE_COUNT];

static void require_condition(bool condition, const char *message) {
  if (condition) return;
  fprintf(stderr, "%s\n", message);
  exit(EXIT_FAILURE);
}

static double read_number(void) {
  double number;
  require_condition(scanf("%lf", &number) == 1, "Expected a number.");
  return number;
}

static int32_t read_count(int32_t maximum) {
  const double count = read_number();
  require_condition(count >= 0 && count <= maximum, "A count is out of range.");
  return (int32_t)count;
}

static void write_number(double number) { fwrite(&number, sizeof number, 1, stdout); }

static void prepare_output(void) {
  require_condition(synth_host_prepare_output(host, (int32_t)read_number()), "synth_host_prepare_output failed.");
}

static void write_parameters(void) {
  const int32_t value_count = read_count(MAX_VALUE_COUNT);
  for (int32_t index = 0; index < value_count; index++) values[index] = read_number();
  require_condition(synth_host_write_parameters(host, values, value_count), "synth_host_write_parameters failed.");
}

static void set_head_yaw(void) { synth_host_set_head_yaw(host, (float)read_number()); }

static void render_planar(void) {
  const int32_t frame_count = read_count(MAX_FRAME_COUNT);
  synth_host_render_frames(host, samples, samples + frame_count, 1, frame_count);
  fwrite(samples, 2 * sizeof *samples, (size_t)frame_count, stdout);
}

static void render_interleaved(void) {
  const int32_t frame_count = read_count(MAX_FRAME_COUNT);
  synth_host_render_frames(host, samples, samples + 1, 2, frame_count);
  fwrite(samples, 2 * sizeof *samples, (size_t)frame_count, stdout);
}

static double get_thread_cpu_ms(void) {
  struct timespec time;
  clock_gettime(CLOCK_THREAD_CPUTIME_ID, &time);
  return (double)time.tv_sec * 1e3 + (double)time.tv_nsec / 1e6;
}

static void time_rendering(void) {
  const int32_t frame_count = read_count(MAX_FRAME_COUNT);
  const int32_t call_count = read_count(INT32_MAX);
  const double start_ms = get_thread_cpu_ms();
  for (int32_t call = 0; call < call_count; call++) synth_host_render_frames(host, samples, samples + 1, 2, frame_count);
  write_number(get_thread_cpu_ms() - start_ms);
}

static void get_cpu_time(void) { write_number(get_thread_cpu_ms()); }

static void get_state(void) { write_number(synth_host_get_state(host)); }

static void read_status(void) {
  const int32_t value_count = read_count(MAX_VALUE_COUNT);
  require_condition(synth_host_read_status(host, values, value_count), "synth_host_read_status failed.");
  fwrite(values, sizeof *values, (size_t)value_count, stdout);
}

static void prepare_input(void) {
  if (analyzer == NULL) analyzer = synth_analyzer_create_instance();
  require_condition(analyzer != NULL, "synth_analyzer_create_instance failed.");
  require_condition(synth_analyzer_prepare_input(analyzer, read_number()), "synth_analyzer_prepare_input failed.");
}

static void write_samples(void) {
  const int32_t sample_count = read_count(MAX_FRAME_COUNT);
  for (int32_t index = 0; index < sample_count; index++) samples[index] = (float)read_number();
  synth_analyzer_write_samples(analyzer, samples, sample_count);
}

static void read_analyzer_status(void) {
  const int32_t value_count = read_count(MAX_VALUE_COUNT);
  require_condition(synth_analyzer_read_status(analyzer, values, value_count), "synth_analyzer_read_status failed.");
  fwrite(values, sizeof *values, (size_t)value_count, stdout);
}

static void run_command(const char *name) {
  if (strcmp(name, "prepare_output") == 0) prepare_output();
  else if (strcmp(name, "write_parameters") == 0) write_parameters();
  else if (strcmp(name, "set_head_yaw") == 0) set_head_yaw();
  else if (strcmp(name, "render_planar") == 0) render_planar();
  else if (strcmp(name, "render_interleaved") == 0) render_interleaved();
  else if (strcmp(name, "time_rendering") == 0) time_rendering();
  else if (strcmp(name, "get_cpu_time") == 0) get_cpu_time();
  else if (strcmp(name, "get_state") == 0) get_state();
  else if (strcmp(name, "read_status") == 0) read_status();
  else if (strcmp(name, "prepare_input") == 0) prepare_input();
  else if (strcmp(name, "write_samples") == 0) write_samples();
  else if (strcmp(name, "read_analyzer_status") == 0) read_analyzer_status();
  else require_condition(false, "Unknown command.");
}

int main(void) {
  host = synth_host_create_instance();
  require_condition(host != NULL, "synth_host_create_instance failed.");
  char name[32];
  while (scanf("%31s", name) == 1) run_command(name);
  return EXIT_SUCCESS;
}
